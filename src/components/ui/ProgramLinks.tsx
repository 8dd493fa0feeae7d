import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Program } from '../../utils/domain/schemas/program';
import { Group } from './Group';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

type LinkRowProps = { icon: IconName; title: string; subtitle?: string; url: string };

function LinkRow({ url, ...row }: LinkRowProps): ReactElement {
  // A phone with no mail app refuses, and the address is there to be read.
  const open = (): void => void Linking.openURL(url).catch(() => {});
  return (
    <Row {...row} role="link" trailing={<Icon name="external-link" size={18} color="secondaryInk" />} onPress={open} />
  );
}

type ProgramLinksProps = { program: Program | null; title?: string; onOpenHelp?: () => void };

/** Help, and whichever of the support address, terms and privacy policy the operator has set. */
export function ProgramLinks({ program, title, onOpenHelp }: ProgramLinksProps): ReactElement | null {
  const { supportEmail, termsUrl, privacyUrl } = program ?? {};
  if (!(onOpenHelp || supportEmail || termsUrl || privacyUrl)) return null;
  const mailTo = supportEmail && `mailto:${supportEmail.split('@').map(encodeURIComponent).join('@')}`;
  return (
    <Group title={title}>
      {onOpenHelp ? <Row icon="help-circle" title="Help" onPress={onOpenHelp} /> : null}
      {mailTo ? <LinkRow icon="mail" title="Contact support" subtitle={supportEmail} url={mailTo} /> : null}
      {termsUrl ? <LinkRow icon="file-text" title="Terms" url={termsUrl} /> : null}
      {privacyUrl ? <LinkRow icon="shield" title="Privacy policy" url={privacyUrl} /> : null}
    </Group>
  );
}
