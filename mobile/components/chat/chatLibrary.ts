export { GiftedChat as default } from 'react-native-gifted-chat';
