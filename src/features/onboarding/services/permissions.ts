import { permissionsAtom, servicesAtom } from "../../../atoms/deviceAtoms";
import type { Store } from "../../../atoms/store";

export async function recheckPermissions(store: Store): Promise<void> {
  store.set(permissionsAtom, await store.get(servicesAtom).permissions.check());
}
