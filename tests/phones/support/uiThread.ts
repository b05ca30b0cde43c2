/** What a phone's UI thread would have failed on. Jest, like a browser, has one thread and hides it. */
export const uiThreadFaults = [];

const isWorklet = (value) => typeof value === 'function' && '__workletHash' in value;
const isPlain = (value) => Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
/** These are worklets only in the libraries' phone builds. */
const ON_BOTH_THREADS = ['scheduleOnRN', 'scrollTo'];
const checked = new WeakSet();

/** Follows what the Babel plugin captured, as the library does when it copies a worklet across. */
function check(value, path) {
  if (Object(value) !== value || checked.has(value) || value._isReanimatedSharedValue) return;
  checked.add(value);
  if (isWorklet(value)) {
    // Metro takes other builds of the libraries than Jest does.
    if (value.__initData.location.includes('node_modules')) return;
    for (const [name, captured] of Object.entries(value.__closure)) {
      const isCalled = new RegExp(`(?<![\\w.])${name}\\(`).test(value.__initData.code);
      if (isCalled && !isWorklet(captured) && !ON_BOTH_THREADS.includes(name))
        uiThreadFaults.push(`${path} calls ${name}, which is no worklet`);
      check(captured, `${path} > ${name}`);
    }
  } else if (typeof value === 'object' && isPlain(value)) {
    for (const [name, part] of Object.entries(value)) check(part, `${path}.${name}`);
    // A copy goes stale, so a development build forbids later changes.
    if (!path.endsWith('> Skia')) Object.freeze(value);
  } else if (typeof value === 'object' && !('__typename__' in value) && !path.includes('> Skia')) {
    uiThreadFaults.push(`${path} is a ${value.constructor?.name}, which cannot cross threads`);
  }
}

function checkWorklet(callback, where) {
  if (isWorklet(callback)) check(callback, callback.name || where);
  else uiThreadFaults.push(`${where} was given a function that is no worklet`);
}

/** A gesture's callbacks run on the UI thread unless it says otherwise. */
export function checkGesture(gesture) {
  for (const { config, handlers } of gesture.toGestureArray()) {
    const callbacks = Object.entries(handlers).filter(([, each]) => typeof each === 'function');
    if (!config.runOnJS) callbacks.forEach(([name, callback]) => checkWorklet(callback, name));
  }
}

/** The library, with the functions that are given to `names` checked first. */
export const checking = (library, names) =>
  new Proxy(library, {
    get: (target, name) =>
      names.includes(name)
        ? (...args) => {
            for (const each of args) if (typeof each === 'function') checkWorklet(each, name);
            return target[name](...args);
          }
        : target[name],
  });
