/** Calls `callback` once pending input and renders are handled. A browser delays a nested timer, but not a message. */
export function queueMacrotask(callback: () => void): void {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    callback();
  };
  port2.postMessage(null);
}
