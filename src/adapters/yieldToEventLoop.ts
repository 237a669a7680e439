/** React Native runs `setImmediate` as a microtask, so only a timer lets other tasks run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
