import { PERMISSIONS } from "../../src/models/Permissions";
import { erase } from "../browserStorage";
import {
  BREAKABLE_PARTS,
  type PhoneState,
  PROVIDER_MODES,
} from "../standIns/phoneState";
import { Toggle } from "./Toggle";
import { type PhoneProps, usePhone } from "./usePhone";

const SKIP_MINUTES = {
  "+1m": 1,
  "+5m": 5,
  "+15m": 15,
  "+1h": 60,
  "+1d": 1440,
  "−1h": -60,
};

export function ControlPanel({ phone }: PhoneProps) {
  const state = usePhone(phone, () => phone.state);
  return (
    <aside className="panel">
      <h2>Development phone</h2>
      <p>The real app, with stand-ins playing Android.</p>

      <fieldset>
        <legend>Skip time</legend>
        {Object.entries(SKIP_MINUTES).map(([label, minutes]) => (
          <button
            key={label}
            onClick={() => phone.advanceClock(minutes * 60_000)}
            data-testid={`panel-skip-${minutes}`}
          >
            {label}
          </button>
        ))}
      </fieldset>

      <fieldset>
        <legend>Network</legend>
        <Toggle
          label="Airplane mode"
          checked={state.airplaneMode}
          onChange={(airplaneMode) => phone.update({ airplaneMode })}
          testId="panel-airplane"
        />
        <select
          aria-label="Provider mode"
          value={state.providerMode}
          onChange={({ target }) =>
            phone.update({
              providerMode: target.value as PhoneState["providerMode"],
            })
          }
          data-testid="panel-provider"
        >
          {PROVIDER_MODES.map((mode) => (
            <option key={mode} value={mode}>
              Provider: {mode === "live" ? "live Lichess" : mode}
            </option>
          ))}
        </select>
      </fieldset>

      <fieldset>
        <legend>Grant or revoke</legend>
        {PERMISSIONS.map((permission) => (
          <Toggle
            key={permission}
            label={permission}
            checked={state.permissions[permission]}
            onChange={(granted) => phone.setPermission(permission, granted)}
            testId={`panel-permission-${permission}`}
          />
        ))}
      </fieldset>

      <fieldset>
        <legend>Make fail</legend>
        {BREAKABLE_PARTS.map((part) => (
          <Toggle
            key={part}
            label={part}
            checked={state.broken.includes(part)}
            onChange={(fails) => {
              const others = state.broken.filter((each) => each !== part);
              phone.update({ broken: fails ? [...others, part] : others });
            }}
            testId={`panel-fail-${part}`}
          />
        ))}
      </fieldset>

      <fieldset>
        <legend>Device</legend>
        <select
          aria-label="Uninstall an app"
          value=""
          onChange={({ target }) => phone.uninstall(target.value)}
          data-testid="panel-uninstall"
        >
          <option value="">Uninstall…</option>
          {phone.installedApps().map(({ packageName }) => (
            <option key={packageName}>{packageName}</option>
          ))}
        </select>
        <button onClick={() => phone.kill()} data-testid="panel-kill">
          Kill
        </button>
        <button onClick={() => phone.reboot()} data-testid="panel-reboot">
          Reboot
        </button>
        <button onClick={erase} data-testid="panel-erase">
          Erase
        </button>
      </fieldset>

      <p data-testid="panel-service">
        Lock service: {state.plan.apps.length > 0 ? "running" : "stopped"}
      </p>
    </aside>
  );
}
