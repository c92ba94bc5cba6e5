import { createLazyModule, resetFailedImports } from '@/utils/lazyModule';

test('a module is imported once', async () => {
  const importModule = jest.fn().mockResolvedValue('exports');
  const lazyModule = createLazyModule(importModule);
  await Promise.all([lazyModule.load(), lazyModule.load()]);
  expect(importModule).toHaveBeenCalledTimes(1);
  expect(lazyModule.read()).toBe('exports');
});

test('a failed import runs again only after a reset', async () => {
  const lazyModule = createLazyModule(
    jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('exports'),
  );
  await expect(lazyModule.load()).rejects.toThrow('offline');
  await expect(lazyModule.load()).rejects.toThrow('offline');
  resetFailedImports();
  await expect(lazyModule.load()).resolves.toBe('exports');
});
