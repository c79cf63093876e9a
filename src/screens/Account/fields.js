import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { i18n } from '../../i18n/i18n';

// The server checks every value again; these rules only save a round trip.
export const HANDLE_PATTERN = /^[A-Za-z0-9_.-]{3,20}$/;
export const MIN_PASSWORD_LENGTH = 8;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

const getText = key => i18n.t(`social.fields.${key}`, { count: MIN_PASSWORD_LENGTH });

const handle = {
  name: 'handle',
  label: getText('handle'),
  icon: AtSign,
  autoComplete: 'username',
  textContentType: 'username',
  validate: value => value.trim() !== '' || getText('handleRequired'),
};

const password = {
  name: 'password',
  label: getText('password'),
  icon: Lock,
  isSecret: true,
  autoComplete: 'current-password',
  textContentType: 'password',
  validate: value => value !== '' || getText('passwordRequired'),
};

const newPassword = {
  ...password,
  hint: getText('passwordHint'),
  autoComplete: 'new-password',
  textContentType: 'newPassword',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
  validate: value => [...value].length >= MIN_PASSWORD_LENGTH || getText('passwordTooShort'),
};

const email = {
  name: 'email',
  label: getText('email'),
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'emailAddress',
  validate: value => EMAIL_PATTERN.test(value.trim()) || getText('emailInvalid'),
};

/** Each input of the account forms: its `name` in the request, its rule and its TextField props. */
export const FIELDS = {
  handle,
  newHandle: {
    ...handle,
    hint: getText('handleHint'),
    validate: value => HANDLE_PATTERN.test(value.trim()) || getText('handleInvalid'),
  },
  password,
  currentPassword: { ...password, label: getText('currentPassword') },
  newPassword,
  replacementPassword: { ...newPassword, label: getText('newPassword') },
  email,
  optionalEmail: {
    ...email,
    label: getText('optionalEmail'),
    hint: getText('emailHint'),
    validate: value => value.trim() === '' || email.validate(value),
  },
  code: {
    name: 'code',
    label: getText('code'),
    hint: getText('codeHint'),
    icon: KeyRound,
    autoCapitalize: 'characters',
    autoComplete: 'one-time-code',
    textContentType: 'oneTimeCode',
    validate: value => value.trim() !== '' || getText('codeRequired'),
  },
};
