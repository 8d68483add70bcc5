import { type CSSProperties, type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { createSwitchGroups } from './createSwitchGroups';
import type { SharingStandIns } from '../standIns/createSharingStandIns';
import type { SyncStandIns } from '../standIns/createSyncStandIns';

const MIN_WINDOW_WIDTH = 700;

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 64,
  right: 8,
  zIndex: 10_000,
  maxHeight: '80vh',
  overflowY: 'auto',
  padding: '6px 10px',
  border: '1px solid GrayText',
  borderRadius: 8,
  font: '12px system-ui',
  colorScheme: 'light dark',
  color: 'CanvasText',
  background: 'Canvas',
};

const ROW_STYLE: CSSProperties = {
  display: 'flex',
  justifyContent: 'space-between',
  gap: 12,
  margin: '4px 0',
};

/** The stand-ins' switches, collapsed in a corner. A phone-sized window needs `?panel` for it. */
export function StandInPanel({
  standIns,
}: {
  standIns: SyncStandIns & SharingStandIns;
}): ReactElement {
  const [groups] = useState(() => createSwitchGroups(standIns));
  const { width } = useWindowDimensions();
  const isVisible = width >= MIN_WINDOW_WIDTH || new URLSearchParams(location.search).has('panel');
  return (
    <details hidden={!isVisible} style={PANEL_STYLE}>
      <summary>Stand-ins</summary>
      {groups.map(({ title, switches, actions = {} }) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {Object.entries(switches).map(([label, options]) => (
            <label key={label} style={ROW_STYLE}>
              {label}
              <select onChange={(event) => options[event.target.value]?.()}>
                {Object.keys(options).map((option) => (
                  <option key={option}>{option}</option>
                ))}
              </select>
            </label>
          ))}
          {Object.entries(actions).map(([label, runAction]) => (
            <button key={label} onClick={runAction}>
              {label}
            </button>
          ))}
        </fieldset>
      ))}
    </details>
  );
}
