/** Lets pending touches and renders run. A resolved promise would not: it is only a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
