import { useMutation, useQueryClient } from '@tanstack/react-query';

const MUTATION_KEY = ['billing'];

interface BillingAction<Outcome, Input> {
  /** Does nothing while any billing action is running, so a double tap opens one store sheet. */
  runAction: (input: Input) => void;
  isPending: boolean;
  /** Undefined while the action runs and before its first run. */
  outcome: Outcome | undefined;
}

/** Runs a purchase, restore or manage call. The action reports failure as an outcome. */
export function useBillingAction<Outcome, Input = void>(
  action: (input: Input) => Promise<Outcome>,
): BillingAction<Outcome, Input> {
  const queryClient = useQueryClient();
  const { mutate, isPending, data } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: action,
  });

  function runAction(input: Input): void {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) {
      mutate(input);
    }
  }

  return { runAction, isPending, outcome: data };
}
