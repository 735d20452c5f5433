import { ROOKGATE } from "../standIns/phoneState";
import { type PhoneProps, usePhone } from "./usePhone";

const MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
  <rect width="48" height="48" rx="13" fill="#1F2225"/>
  <path fill="#FF9760" fill-rule="evenodd" transform="translate(6 6) scale(1.5)"
    d="M5,2h3.2v2.5h2.2V2h3.2v2.5h2.2V2H19v5.2l-2,1.8v8l2,2v3H5v-3l2,-2V9L5,7.2z
    M11.1,13.1l-0.6,3.9h3l-0.6,-3.9a2.1,2.1 0,1 0,-1.8 0z"/></svg>`;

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
