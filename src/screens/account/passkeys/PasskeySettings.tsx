import { type ReactElement, useState } from 'react';
import { Banner, BannerAction } from '../../../components/feedback/Banner';
import { Dialog } from '../../../components/feedback/Dialog';
import { IconButton } from '../../../components/ui/Button';
import { Group, Section } from '../../../components/ui/Group';
import { Row } from '../../../components/ui/Row';
import { useGetPasskeysQuery, useRemovePasskeyMutation } from '../../../store/api/passkeysApi';
import { toastShown } from '../../../store/appWide/toastSlice';
import { useAppDispatch } from '../../../store/hooks';
import { formatDay } from '../../../utils/device/deviceDate';
import type { Passkey } from '../../../utils/domain/schemas/passkeys';
import { hasCode, messageOf } from '../../shared/failures';
import { useAddPasskey, useCanUsePasskeys } from './usePasskeys';

function PasskeyRow({ passkey, onRemove }: { passkey: Passkey; onRemove: () => void }): ReactElement {
  const { name, createdAt, lastUsedAt } = passkey;
  const [added, used] = [formatDay(createdAt), lastUsedAt ? `Last used ${formatDay(lastUsedAt)}` : 'Not used yet'];
  const remove = <IconButton icon="trash-2" label={`Remove the passkey ${name}, added ${added}`} onPress={onRemove} />;
  return <Row icon="key" title={name} subtitle={`Added ${added}\n${used}`} trailing={remove} />;
}

type RemovalProps = { passkey: Passkey; isVisible: boolean; onClose: () => void };

function RemovePasskeyDialog({ passkey, isVisible, onClose }: RemovalProps): ReactElement {
  const dispatch = useAppDispatch();
  const [removePasskey, { isLoading, error, reset }] = useRemovePasskeyMutation();
  const close = (): void => {
    reset();
    onClose();
  };
  async function confirm(): Promise<void> {
    const { error: failure } = await removePasskey(passkey.id);
    // Another device, or a try whose reply was lost, got there first.
    if (failure && !hasCode(failure, 'not_found')) return;
    close();
    dispatch(toastShown('Passkey removed'));
  }
  return (
    <Dialog
      isVisible={isVisible}
      title="Remove this passkey?"
      message={`The passkey from ${passkey.name} will stop working, though that device may still list it. Your other devices will be signed out. You can always sign in with a code.`}
      confirmLabel="Remove passkey"
      isDestructive
      isBusy={isLoading}
      error={messageOf(error)}
      onConfirm={confirm}
      onCancel={close}
    />
  );
}

/** Passkeys are listed even where none can be added, so that a lost phone's can be removed from anywhere. */
export function PasskeySettings(): ReactElement {
  const canAdd = useCanUsePasskeys();
  const { data, isError, refetch } = useGetPasskeysQuery();
  const { start, isBusy, error } = useAddPasskey(canAdd);
  const [removal, setRemoval] = useState<Omit<RemovalProps, 'onClose'>>();
  const passkeys = data?.items ?? [];
  return (
    <>
      {canAdd || passkeys.length > 0 ? (
        <Section title="Passkeys" footnote="A passkey signs you in with your face, fingerprint or screen lock.">
          {isError ? (
            <Banner tone="grey" message="We could not load your passkeys.">
              <BannerAction label="Try again" onPress={refetch} />
            </Banner>
          ) : null}
          <Group>
            {passkeys.map((passkey) => (
              <PasskeyRow
                key={passkey.id}
                passkey={passkey}
                onRemove={() => setRemoval({ passkey, isVisible: true })}
              />
            ))}
            {canAdd ? (
              <Row
                icon="plus"
                title={isBusy ? 'Adding a passkey…' : 'Add a passkey'}
                titleColor="tint"
                trailing={null}
                onPress={start}
              />
            ) : null}
          </Group>
          {error ? <Banner tone="red" message={error} /> : null}
        </Section>
      ) : null}
      {removal ? (
        <RemovePasskeyDialog {...removal} onClose={() => setRemoval({ ...removal, isVisible: false })} />
      ) : null}
    </>
  );
}
