const defined = new Map();

/** The tasks that the system would run, with their options. */
export const registered = new Map();

export const taskManager = { defineTask: (name, task) => defined.set(name, task) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async (name, options) => void registered.set(name, options),
  unregisterTaskAsync: async (name) => void registered.delete(name),
};

/** What the system does when it chooses to. */
export const runBackgroundTasks = () =>
  Promise.all([...registered.keys()].map((name) => defined.get(name)()));
