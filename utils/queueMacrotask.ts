/**
 * Calls `callback` once pending input and renders are handled. React Native runs a timer no sooner than the next frame,
 * but an idle callback at once. Node, which runs the tools, has only timers.
 */
export function queueMacrotask(callback: () => void): void {
  (globalThis.requestIdleCallback ?? setTimeout)(callback);
}
