import { useRef, useState } from 'react';
import { AccountSection } from './AccountSection';
import { DeviceSection } from './DeviceSection';
import { NotificationSection } from './NotificationSection';
import { VoteSection } from './VoteSection';

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [launchCount, setLaunchCount] = useState(0);
  const relaunchApp = () => setLaunchCount(count => count + 1);
  const getDevice = () => frameRef.current!.contentWindow!.device;

  return (
    <main>
      <div className="phone">
        <iframe key={launchCount} ref={frameRef} title="Skyfolio" src="app.html" />
      </div>
      <aside>
        <header>
          <h1>Skyfolio</h1>
          <p>The phone app, with stand-ins for the camera, location and notifications.</p>
        </header>
        <AccountSection onSignIn={relaunchApp} />
        <VoteSection />
        <DeviceSection onRelaunch={relaunchApp} />
        <NotificationSection getDevice={getDevice} />
      </aside>
    </main>
  );
}
