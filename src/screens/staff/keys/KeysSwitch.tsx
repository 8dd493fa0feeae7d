import type { ReactElement } from 'react';
import { toastShown } from '../../../store/appWide/toastSlice';
import { useAppDispatch } from '../../../store/hooks';
import { Checkbox } from '../Checkbox';
import { turnKeys, useAreKeysOn } from './keysSetting';
import { HAS_KEYS } from './useKeys';

const NOT_KEPT = 'This browser could not save that, so it lasts only until the page is reloaded.';

export function KeysSwitch(): ReactElement | null {
  const dispatch = useAppDispatch();
  const areOn = useAreKeysOn();
  const toggle = (): unknown => turnKeys(!areOn).catch(() => dispatch(toastShown(NOT_KEPT)));
  return HAS_KEYS ? <Checkbox label="Shortcut keys" isChecked={areOn} onToggle={toggle} /> : null;
}
