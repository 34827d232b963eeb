import { ProtocolEditorScreen } from './ProtocolEditorScreen';

export const routes = {
  ProtocolEditor: { screen: ProtocolEditorScreen, path: 'edit-protocol/:protocolId?' },
};
