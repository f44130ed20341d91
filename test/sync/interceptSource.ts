import type { VaultSource } from '@/services/sources/vaultSource';

export interface SourceCall {
  method: Exclude<keyof VaultSource, 'maxConcurrency' | 'close'>;
  path: string;
}

/** Intercepts each call from a device to its source. `send` performs the call. */
export type Interceptor = <Result>(
  call: SourceCall,
  send: () => Promise<Result>,
) => Promise<Result>;

export function interceptSource(
  source: VaultSource,
  maxConcurrency: number,
  intercept: Interceptor,
): VaultSource {
  function wrapMethod<Rest extends unknown[], Result>(
    method: SourceCall['method'],
    send: (path: string, ...rest: Rest) => Promise<Result>,
  ) {
    return (path: string, ...rest: Rest) =>
      intercept({ method, path }, () => send.call(source, path, ...rest));
  }

  return {
    maxConcurrency,
    listTree: (options) =>
      intercept({ method: 'listTree', path: '' }, () => source.listTree(options)),
    listDirectory: wrapMethod('listDirectory', source.listDirectory),
    getEntry: wrapMethod('getEntry', source.getEntry),
    readFile: wrapMethod('readFile', source.readFile),
    writeFile: wrapMethod('writeFile', source.writeFile),
    downloadFile: wrapMethod('downloadFile', source.downloadFile),
    uploadFile: wrapMethod('uploadFile', source.uploadFile),
    createDirectory: wrapMethod('createDirectory', source.createDirectory),
    moveEntry: wrapMethod('moveEntry', source.moveEntry),
    deleteFile: wrapMethod('deleteFile', source.deleteFile),
    deleteEntry: wrapMethod('deleteEntry', source.deleteEntry),
    close: () => source.close(),
  };
}
