import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session/sessionActions';

/** For the screens of an account that cannot reach Settings. */
export function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  return <Button label="Sign out" variant="plain" onPress={() => dispatch(signOut())} />;
}
