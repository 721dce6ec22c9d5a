import { useState } from 'react';

import { MenuButton, MenuInput, MenuSection, MenuSwitch, MenuText } from '../menu/menuControls';
import { useDeviceOutput, useDeviceState } from './deviceStores';
import { emitCode } from './fakeQrScanner';
import type { SharedItem } from './TestBridge';

function openHtml(html: string): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

function openSharedItem(item: SharedItem): void {
  if (item.kind === 'text') {
    window.prompt('Shared text', item.text);
  } else if (item.printJob) {
    openHtml(item.printJob.html);
  } else {
    const link = document.createElement('a');
    link.href = `data:${item.mimeType};base64,${item.base64}`;
    link.download = item.name;
    link.click();
  }
}

type Props = { onClose(): void };

export default function FakeDeviceControls({ onClose }: Props) {
  const { isOffline, cameraPermission } = useDeviceState();
  const printJob = useDeviceOutput((output) => output.printJobs.at(-1));
  const sharedItem = useDeviceOutput((output) => output.sharedItems.at(-1));
  const [code, setCode] = useState('');
  const [isScannerMissing, setIsScannerMissing] = useState(false);

  function scanCode(scannedCode: string) {
    if (emitCode(scannedCode)) {
      onClose();
    } else {
      setIsScannerMissing(true);
    }
  }

  return (
    <>
      <MenuSection title="Device">
        <MenuSwitch
          label="Airplane mode"
          value={isOffline}
          onChange={(value) => useDeviceState.setState({ isOffline: value })}
        />
        <MenuSwitch
          label="Deny camera permission"
          value={cameraPermission === 'denied'}
          onChange={(isDenied) =>
            useDeviceState.setState({ cameraPermission: isDenied ? 'denied' : 'granted' })
          }
        />
        {printJob && (
          <MenuButton label="Open last printout" onPress={() => openHtml(printJob.html)} />
        )}
        {sharedItem && (
          <MenuButton label="Open last shared item" onPress={() => openSharedItem(sharedItem)} />
        )}
      </MenuSection>
      <MenuSection title="Scanner">
        <MenuInput label="QR code content" value={code} onChange={setCode} />
        <MenuButton label="Scan this code" onPress={() => scanCode(code)} />
        {isScannerMissing && <MenuText>Open an event’s scanner first.</MenuText>}
      </MenuSection>
    </>
  );
}
