export const keepsFocus = { onMouseDown: (event: Event): void => event.preventDefault() };

export const leftForAnotherWindow = (): boolean => !document.hasFocus();

export function hideSystemKeyboard(): void {}
