import { useRef, useState } from 'react';

/**
 * Ignores further calls until the next render. That render disables or hides the control, but a
 * second tap can arrive before it. Pressable and Button apply it, so their callers need no guard.
 */
export function useTapGuard<Input extends unknown[]>(
  handler: (...input: Input) => void,
): (...input: Input) => void {
  const [renderedTapCount, setRenderedTapCount] = useState(0);
  const tapCountRef = useRef(0);

  return (...input) => {
    if (tapCountRef.current === renderedTapCount) {
      tapCountRef.current += 1;
      setRenderedTapCount(tapCountRef.current);
      handler(...input);
    }
  };
}
