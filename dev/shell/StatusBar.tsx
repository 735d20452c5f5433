import { format } from "date-fns/format";

import { canEnforceLocks } from "../../src/models/Permissions";
import { type PhoneProps, usePhone } from "./usePhone";

/** The clock, and the lock service's two notifications. */
export function StatusBar({ phone }: PhoneProps) {
  const time = usePhone(phone, () => format(phone.now(), "HH:mm"));
  const { plan, permissions, airplaneMode } = usePhone(
    phone,
    () => phone.state,
  );
  const notifies = plan.apps.length > 0 && permissions.notifications;

  return (
    <div className="status-bar">
      <span>
        {time} {airplaneMode && "✈"}
      </span>
      {notifies &&
        (canEnforceLocks(permissions) ? (
          <span data-testid="service-notification">Locks active</span>
        ) : (
          <button
            data-testid="permission-notification"
            onClick={() => phone.sendRequest({ kind: "permissions" })}
          >
            Rookgate needs a permission
          </button>
        ))}
    </div>
  );
}
