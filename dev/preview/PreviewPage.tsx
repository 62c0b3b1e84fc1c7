import { useState, type ReactElement } from 'react';
import { ControlPanel } from './ControlPanel';

function getPhoneUrl(): string {
  const url = new URL(window.location.href);
  url.searchParams.set('insets', 'phone');
  return url.href;
}

/** The app in a phone-sized frame, beside the control panel. */
export function PreviewPage(): ReactElement {
  const [phoneUrl] = useState(getPhoneUrl);
  const [phoneWindow, setPhoneWindow] = useState<Window | null>(null);
  return (
    <main className="preview-page">
      <div className="phone">
        <iframe
          title="Sandhya"
          src={phoneUrl}
          onLoad={event => setPhoneWindow(event.currentTarget.contentWindow)}
        />
      </div>
      {phoneWindow && <ControlPanel phoneWindow={phoneWindow} />}
    </main>
  );
}
