/** Returns the part of localStorage that belongs to one simulated phone. */
export function createDeviceStorage(device) {
  const prefix = `adebar/${device}/`;

  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    clear() {
      const deviceKeys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
      for (const key of deviceKeys) localStorage.removeItem(key);
    },
  };
}

/** Wraps `storage` in the asynchronous interface of AsyncStorage and SecureStore. */
export function toAsyncStorage(storage, { onSet } = {}) {
  return {
    getItem: async (key) => storage.getItem(key),
    removeItem: async (key) => storage.removeItem(key),
    async setItem(key, value) {
      storage.setItem(key, value);
      onSet?.();
    },
  };
}
