import { formatDay } from '@form-approval/core';
import type { Invitation } from '@form-approval/core/api';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Platform, Share, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { invitationUrl } from '@/components/account/invitation-link';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { LabelValue } from '@/components/ui/label-value';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { useMe } from '@/stores/session';

import { PrintInvitations } from './print-invitations';
import { qrCodeSvg } from './qr-code';

const QR_SIZE = 208;

interface InvitationSheetProps {
  invitation: Invitation;
  onClose: () => void;
}

export function InvitationSheet({ invitation, onClose }: InvitationSheetProps): ReactElement {
  const { company } = useMe();
  const [copied, setCopied] = useState(false);
  const url = invitationUrl({ ...invitation, companyCode: company.code });
  const qr = useQuery({ queryKey: ['QR code', url], queryFn: () => qrCodeSvg(url), gcTime: 0 }).data;
  const canShare = Platform.OS !== 'web' || 'share' in navigator;

  function share(): void {
    const message = `Join ${company.name} on Form Approval: ${url}\n\nCompany code: ${company.code}\nInvitation code: ${invitation.invitationCode}`;
    // Closing the system's share sheet rejects on the web.
    Share.share({ message }).catch(() => undefined);
  }

  const footer = (
    <>
      {canShare && <Button label="Share" icon="share" onPress={share} />}
      <ButtonRow>
        <Button
          label={copied ? 'Copied' : 'Copy link'}
          icon={copied ? 'check' : 'link'}
          variant={canShare ? 'grey' : 'filled'}
          onPress={() => void setStringAsync(url).then(setCopied)}
        />
        <PrintInvitations invitations={[invitation]} variant="grey" />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      visible
      title={`Invitation for ${invitation.name}`}
      subtitle={invitation.email}
      onClose={onClose}
      footer={footer}
    >
      <View role="img" aria-label="QR code of the invitation link" style={styles.qr}>
        {!!qr && <SvgXml xml={qr} width={QR_SIZE} height={QR_SIZE} />}
      </View>
      <View style={styles.codes}>
        <LabelValue label="Company code">{company.code}</LabelValue>
        <LabelValue label="Invitation code">{invitation.invitationCode}</LabelValue>
      </View>
      <Text variant="small" color="muted" centered>
        It works once, until {formatDay(invitation.expiresAt)}. Pass it on now: it is not shown again.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  qr: { alignSelf: 'center', width: QR_SIZE, height: QR_SIZE, borderRadius: radius.md, overflow: 'hidden' },
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.section,
    rowGap: space.md,
  },
});
