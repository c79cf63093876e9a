import { getPassKey } from '../../components/Segment/passDisplay';
import { findBestPasses } from '../../segments/passes';

/**
 * The two passes to compare. A key that is missing, or whose ride is gone, falls back: the first to
 * the latest pass, the second to the other pass with the best lean.
 * @param {object[]} passes At least two, oldest first.
 */
export function choosePasses(passes, keys) {
  const first = passes.find(pass => getPassKey(pass) === keys.first) ?? passes.at(-1);
  const others = passes.filter(pass => pass !== first);
  const second =
    others.find(pass => getPassKey(pass) === keys.second) ??
    findBestPasses(others).bestLeanPass ??
    others.at(-1);
  return { first, second };
}
