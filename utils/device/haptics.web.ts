/** A browser offers only the vibration motor, which is too coarse for touch feedback. */
export function playHaptic(): void {}
