/** Hears of an error that nothing caught, before React Native ends the app for it. */
export function onUncaughtError(listener: (error: unknown) => void): void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usual(error, isFatal);
  });
}
