import fc from "fast-check";

export const oneOf = (values) => fc.constantFrom(...values);

/** A weighted action for `fc.oneof`, which prints readably when a run fails. */
export function step(weight, name, action, ...inputs) {
  const arbitrary = fc.tuple(...inputs).map((values) => ({
    apply: (subject) => action(subject, ...values),
    toString: () =>
      [name, ...values.map((value) => value.label ?? value)].join(" "),
  }));
  return { weight, arbitrary };
}
