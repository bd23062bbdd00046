import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import Mic from 'lucide-react-native/icons/mic';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconComponent } from '../../ui/Icon';
import type { Stage } from './transcriptionProgress';

export const STAGE_ICONS: Record<Stage, IconComponent> = {
  draft: Mic,
  offline: CloudOff,
  signedOut: LogIn,
  retrying: CloudOff,
  uploading: CloudUpload,
  queued: AudioLines,
  fetching: AudioLines,
  analysing: AudioLines,
  done: CircleCheck,
  failed: TriangleAlert,
};
