import { i18n } from "../../src/core/i18n";
import type { Permission } from "../../src/models/Permissions";
import { Toggle } from "./Toggle";
import { type PhoneProps, usePhone } from "./usePhone";

interface PermissionPageProps extends PhoneProps {
  permission: Permission;
}

export function PermissionPage({ phone, permission }: PermissionPageProps) {
  const granted = usePhone(phone, () => phone.state.permissions[permission]);
  return (
    <div className="layer page" data-testid="system-settings">
      <p>Android Settings</p>
      <h1>{i18n.t(`permissions.name.${permission}`)}</h1>
      <Toggle
        label="Allow for Rookgate"
        checked={granted}
        onChange={(checked) => phone.setPermission(permission, checked)}
        testId="system-allow"
      />
      <button onClick={() => phone.back()}>Back to Rookgate</button>
    </div>
  );
}
