import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';

export const SAFETY_STEP = {
  key: 'safety',
  icon: ShieldCheck,
  points: { handsOff: Hand, limits: Scale, stats: Gauge },
};

/** `points` maps each point's text key to its icon. `request` asks for the step's permission. */
const STEPS = [
  SAFETY_STEP,
  {
    key: 'location',
    icon: MapPin,
    points: { always: Navigation, private: Lock },
    request: permissions => permissions.requestLocation(),
  },
  {
    key: 'motion',
    icon: Rotate3d,
    points: { hardware: Smartphone, calibration: Rotate3d },
    request: permissions => permissions.requestMotion(),
  },
  {
    key: 'notifications',
    icon: Bell,
    points: { glance: Timer, silent: BellOff },
    request: permissions => permissions.requestNotifications(),
  },
];

export function getSteps({ needsNotifications }) {
  return STEPS.filter(step => needsNotifications || step.key !== 'notifications');
}
