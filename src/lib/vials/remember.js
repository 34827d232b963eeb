/**
 * Gives `remember(owner, inputs, workOut)`, which keeps one result for as long as its owner lives
 * and works it out again when any input is another object. Records and tables never change in place.
 */
export function rememberByOwner() {
  const results = new WeakMap();
  return (owner, inputs, workOut) => {
    const known = results.get(owner);
    const isSame =
      known?.inputs.length === inputs.length &&
      inputs.every((input, index) => input === known.inputs[index]);
    if (!isSame) results.set(owner, { inputs, result: workOut() });
    return results.get(owner).result;
  };
}
