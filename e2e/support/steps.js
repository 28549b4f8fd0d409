/** Returns an `open` function that presses the buttons with the string keys `keys` in order. */
export const pressKeys =
  (...keys) =>
  async (app) => {
    for (const key of keys) await app.press(app.t(key));
  };

/** Returns an `open` function that runs `steps` in order. */
export const runSteps =
  (...steps) =>
  async (app) => {
    for (const step of steps) await step(app);
  };

export const openTab = (tabName) => (app) => app.openTab(tabName);
