/** A browser delays a nested timer, but not a message. */
function queueMessageTask(callback: () => void): void {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    callback();
  };
  port2.postMessage(null);
}

/** Calls `callback` once pending input and renders are handled. Safari has no task priorities. */
export function queueMacrotask(callback: () => void): void {
  if ('scheduler' in globalThis) void scheduler.postTask(callback, { priority: 'background' });
  else queueMessageTask(callback);
}
