/** The native side of Android's date and time dialogs. */
export const androidDialog = { open: jest.fn(), dismiss: jest.fn() };
