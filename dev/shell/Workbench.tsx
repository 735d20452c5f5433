import { useState } from "react";

import { ControlPanel } from "./ControlPanel";
import { PhoneDisplay } from "./PhoneDisplay";
import { StatusBar } from "./StatusBar";
import type { PhoneProps } from "./usePhone";

interface WorkbenchProps extends PhoneProps {
  framed: boolean;
}

export function Workbench({ phone, framed }: WorkbenchProps) {
  const [panelOpen, setPanelOpen] = useState(false);
  return (
    <div className="workbench" data-framed={framed} data-panel={panelOpen}>
      <div className="phone" data-testid="phone">
        <StatusBar phone={phone} />
        <PhoneDisplay phone={phone} />
        <nav className="navigation-bar">
          <button
            aria-label="System back"
            data-testid="phone-back"
            onClick={() => phone.back()}
          >
            ◁
          </button>
          <button
            aria-label="System launcher"
            data-testid="phone-home"
            onClick={() => phone.goHome()}
          >
            ○
          </button>
          <button
            className="panel-toggle"
            aria-label="Control panel"
            data-testid="phone-panel"
            onClick={() => setPanelOpen(!panelOpen)}
          >
            ☰
          </button>
        </nav>
      </div>
      <ControlPanel phone={phone} />
    </div>
  );
}
