/** A phone does not let an app ask before it is closed. */
export function usePreventUnload(_isEnabled: boolean): void {}
