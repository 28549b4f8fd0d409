/** Returns `source` with `line` after `anchor`. A repeated prebuild does not insert it again. */
module.exports = function insertLineAfter(source, anchor, line) {
  if (source.includes(line)) return source;
  if (!source.includes(anchor)) throw new Error(`The native template has no anchor "${anchor}".`);
  return source.replace(anchor, `${anchor}\n${line}`);
};
