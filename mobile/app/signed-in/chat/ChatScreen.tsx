import type { Scout } from '@job-scouting/contract/scouts';
import { useLayoutEffect, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { MessageList } from '@/components/chat/MessageList';
import { PinnedScout } from '@/components/chat/PinnedScout';
import { QueryView } from '@/components/data/QueryView';
import { partyName } from '@/components/scouts/party';
import { usePartyMenu } from '@/components/scouts/usePartyMenu';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { chatTexts } from '@/constants/texts/chat';
import { useSide } from '@/hooks/useSide';
import { useThread } from '@/hooks/useThread';
import { useScoutQuery } from '@/store/api/scouts';

/** A scout's conversation, for either side. */
export default function ChatScreen({ route, navigation }: ScreenProps<'Chat'>) {
  return (
    <QueryView query={useScoutQuery(route.params.id)}>
      {(scout) => <Conversation scout={scout} navigation={navigation} />}
    </QueryView>
  );
}

function Conversation({ scout, navigation }: { scout: Scout } & Pick<ScreenProps<'Chat'>, 'navigation'>) {
  const thread = useThread(scout);
  const title = partyName(scout, useSide());
  const [menuOpen, setMenuOpen] = useState(false);
  const closeMenu = () => setMenuOpen(false);
  const menu = usePartyMenu(scout, closeMenu);

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => (
        <IconButton
          icon="ellipsis-horizontal"
          color="onBrand"
          label={chatTexts.options}
          onPress={() => setMenuOpen(true)}
        />
      ),
    });
  }, [navigation, title]);

  return (
    <>
      <PinnedScout scout={scout} />
      <MessageList scout={scout} thread={thread} />
      <Sheet visible={menuOpen} title={title} onClose={closeMenu}>
        {menu.rows}
      </Sheet>
      {menu.sheets}
    </>
  );
}
