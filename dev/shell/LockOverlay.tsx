import type { InstalledApp } from "../../src/models/App";
import type { PhoneProps } from "./usePhone";

interface LockOverlayProps extends PhoneProps {
  app: InstalledApp;
}

export function LockOverlay({ phone, app }: LockOverlayProps) {
  const { packageName, label, iconUri } = app;
  return (
    <div className="layer page overlay" data-testid="lock-overlay">
      <img src={iconUri ?? undefined} alt="" />
      <h1>{label} is locked</h1>
      <p>Solve a chess puzzle to open it.</p>
      <button
        className="primary"
        onClick={() => phone.sendRequest({ kind: "unlock", packageName })}
      >
        Solve to unlock
      </button>
      <button onClick={() => phone.goHome()}>Go home</button>
    </div>
  );
}
