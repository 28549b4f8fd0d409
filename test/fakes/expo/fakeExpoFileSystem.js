// Stands in for expo-file-system 57: `delete` and `list` throw for a missing entry, whose `size` is null.

/** `sizesByUri` holds the files. Tests change `containerUri`, as an app update does on iOS. */
export const disk = {
  reset() {
    Object.assign(disk, {
      containerUri: 'file:///container-1',
      availableBytes: 1024 ** 3,
      sizesByUri: new Map(),
    });
  },

  moveContainer(containerUri) {
    const entries = [...disk.sizesByUri].map(([uri, size]) => [
      uri.replace(disk.containerUri, containerUri),
      size,
    ]);
    Object.assign(disk, { containerUri, sizesByUri: new Map(entries) });
  },

  clearCache() {
    if (Paths.cache.exists) Paths.cache.list().forEach((file) => file.delete());
  },
};

const joinParts = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class File {
  constructor(...parts) {
    this.uri = joinParts(parts);
  }

  get exists() {
    return disk.sizesByUri.has(this.uri);
  }

  get size() {
    return disk.sizesByUri.get(this.uri) ?? null;
  }

  delete() {
    if (!disk.sizesByUri.delete(this.uri)) throw new Error(`Unable to delete: ${this.uri} does not exist`);
  }
}

const listFileUris = (directoryUri) =>
  [...disk.sizesByUri.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));

export class Directory {
  constructor(...parts) {
    this.uri = joinParts(parts);
  }

  get exists() {
    return listFileUris(this.uri).length > 0;
  }

  list() {
    if (!this.exists) throw new Error(`Unable to list: ${this.uri} does not exist`);
    return listFileUris(this.uri).map((uri) => new File(uri));
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.containerUri, 'document');
  },
  get cache() {
    return new Directory(disk.containerUri, 'cache');
  },
  get availableDiskSpace() {
    return disk.availableBytes;
  },
};
