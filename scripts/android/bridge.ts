import path from "node:path";

import { captures, type SourceFile } from "./project";

/** `name(Type first, Type second)` as Kotlin writes it. */
function toKotlin(javaSignature: string): string {
  return javaSignature.replace(
    /(@Nullable )?(\w)(\w*) (\w+)/g,
    (
      _,
      nullable: string | undefined,
      initial: string,
      rest: string,
      name: string,
    ) => `${name}: ${initial.toUpperCase()}${rest}${nullable ? "?" : ""}`,
  );
}

function withoutLayout(code: string): string {
  return code.replace(/\s/g, "").replaceAll(",)", ")");
}

/** Every spec has a registered Kotlin module that overrides all its methods. */
export function checkBridge(
  specs: SourceFile[],
  kotlin: SourceFile[],
): string[] {
  return specs.flatMap((spec) => {
    const name = path.basename(spec.path, ".java");
    const module = kotlin.find(({ text }) =>
      withoutLayout(text).includes(`:${name}(`),
    );
    if (!module) return [`No Kotlin class extends ${name}`];
    if (!kotlin.some(({ text }) => text.includes(`${name}.NAME to `))) {
      return [`No package registers ${name}`];
    }
    return captures(spec.text, /abstract .* (\w+\(.*\));/g)
      .map((signature) => `override fun ${toKotlin(signature)}`)
      .filter(
        (method) => !withoutLayout(module.text).includes(withoutLayout(method)),
      )
      .map((method) => `${module.path} lacks ${method}`);
  });
}
