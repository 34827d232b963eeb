// Metro starts each module on a line of its own, with this call.
const MODULE_START = '\n__d(';

/** A bundle as two scripts that do the same when they run in order. */
function halveBundle(code) {
  const cut = code.indexOf(MODULE_START, code.length / 2);
  if (cut < 0) throw new Error('The bundle has no module that starts in its second half.');
  return [code.slice(0, cut), code.slice(cut + 1)];
}

module.exports = { halveBundle };
