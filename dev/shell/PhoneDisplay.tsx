import { memo } from "react";

import { App } from "../../src/app/App";
import { PERMISSIONS } from "../../src/models/Permissions";
import { LAUNCHER, ROOKGATE } from "../standIns/phoneState";
import { Launcher } from "./Launcher";
import { LockOverlay } from "./LockOverlay";
import { PermissionPage } from "./PermissionPage";
import { type PhoneProps, usePhone } from "./usePhone";

// Android's own changes do not render the app, so the phone's must not either.
const Rookgate = memo(App);

export function PhoneDisplay({ phone }: PhoneProps) {
  const front = usePhone(phone, () => phone.state.front);
  const process = usePhone(phone, () => phone.process);
  const covered = usePhone(phone, () => phone.coveredApp());
  const app = phone.installedApps().find((each) => each.packageName === front);
  const permission = PERMISSIONS.find((each) => each === front);

  return (
    <div className="display">
      {process && (
        <div
          className="layer rookgate"
          inert={front !== ROOKGATE}
          data-testid="rookgate"
        >
          <Rookgate key={process.id} services={process.services} />
        </div>
      )}
      {front === LAUNCHER && <Launcher phone={phone} />}
      {permission && <PermissionPage phone={phone} permission={permission} />}
      {app && (
        <div
          className="layer page"
          inert={covered !== null}
          data-testid={`open-${app.packageName}`}
        >
          <img src={app.iconUri ?? undefined} alt="" />
          <h1>{app.label}</h1>
          <p>A made-up app, open for use.</p>
        </div>
      )}
      {covered && (
        <LockOverlay
          phone={phone}
          app={{ iconUri: app?.iconUri ?? null, ...covered }}
        />
      )}
    </div>
  );
}
