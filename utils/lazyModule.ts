export interface LazyModule<Exports> {
  /** Starts the import on the first call, and returns the same promise afterwards. */
  load(): Promise<Exports>;
  /** Returns undefined until the import has resolved. */
  read(): Exports | undefined;
}

const failedImportResets = new Set<() => void>();

export function createLazyModule<Exports>(importModule: () => Promise<Exports>): LazyModule<Exports> {
  let loadedExports: Exports | undefined;
  let importPromise: Promise<Exports> | undefined;

  async function runImport() {
    try {
      loadedExports = await importModule();
      return loadedExports;
    } catch (error) {
      failedImportResets.add(() => (importPromise = undefined));
      throw error;
    }
  }

  return { load: () => (importPromise ??= runImport()), read: () => loadedExports };
}

/** Lets failed imports run again. Until then their rejection stays cached, because React would retry without end. */
export function resetFailedImports(): void {
  for (const resetImport of failedImportResets) resetImport();
  failedImportResets.clear();
}
