import { ROOKGATE } from "../standIns/phoneState";
import { type PhoneProps, usePhone } from "./usePhone";

const MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
  <rect width="48" height="48" rx="13" fill="#1F2225"/>
  <path fill="#FF9760" fill-rule="evenodd" d="M13 9h5v4h3.5V9h5v4H30V9h5v8l-3 3 1 14 3 2v3H12v-3l3-2 1-14-3-3z
    M22.5 26.3a3.2 3.2 0 1 1 3 0l1 6.7h-5z"/></svg>`;

const OWN_APP = {
  packageName: ROOKGATE,
  label: "Rookgate",
  iconUri: `data:image/svg+xml,${encodeURIComponent(MARK)}`,
};

export function Launcher({ phone }: PhoneProps) {
  usePhone(phone, () => phone.state.uninstalled);
  return (
    <div className="layer launcher" data-testid="launcher">
      {[OWN_APP, ...phone.installedApps()].map((app) => (
        <button
          key={app.packageName}
          data-testid={`launcher-${app.packageName}`}
          onClick={() => phone.open(app.packageName)}
        >
          <img src={app.iconUri ?? undefined} alt="" loading="lazy" />
          <span>{app.label}</span>
        </button>
      ))}
    </div>
  );
}
