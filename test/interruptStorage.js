const CONTENT_WRITES = ['writeBytes', 'appendBytes', 'writeText'];
const ATOMIC_FILE_WRITES = ['makeDirectory', 'move', 'remove'];
const KEY_VALUE_WRITES = ['setItem', 'setMany', 'removeItem', 'removeMany'];

/**
 * Wraps the storage of `services` so that the process dies in write number `writeIndex`: a content
 * write stores only `writtenFraction` of its data, any other write does not happen, and neither it
 * nor a later write ever settles. `killed` resolves at that moment.
 */
export function interruptStorage({ fileSystem, keyValueStore }, { writeIndex, writtenFraction }) {
  let writeCount = 0;
  let reportKill;
  const killed = new Promise(resolve => {
    reportKill = resolve;
  });

  async function runWrite(target, method, args) {
    const index = writeCount++;
    if (index < writeIndex) {
      return target[method](...args);
    }
    if (index === writeIndex && CONTENT_WRITES.includes(method)) {
      const [path, content] = args;
      await target[method](path, content.slice(0, Math.floor(content.length * writtenFraction)));
    }
    reportKill();
    return new Promise(() => {});
  }

  const wrapWrites = (target, methods) => ({
    ...target,
    ...Object.fromEntries(
      methods.map(method => [method, (...args) => runWrite(target, method, args)]),
    ),
  });

  return {
    fileSystem: wrapWrites(fileSystem, [...CONTENT_WRITES, ...ATOMIC_FILE_WRITES]),
    keyValueStore: wrapWrites(keyValueStore, KEY_VALUE_WRITES),
    killed,
    getWriteCount: () => writeCount,
  };
}
