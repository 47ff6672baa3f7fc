import AppText from './AppText';

const LONGEST_IN_FULL_SIZE = 13;
const SMALLER = { display: 'title', title: 'name' };

/** A large amount, set smaller when it is long, so that it fits a phone with large text unbroken. */
export default function Figure({ variant, children, ...text }) {
  const isLong = String(children).length > LONGEST_IN_FULL_SIZE;
  const size = isLong ? { variant: SMALLER[variant], maxFontSizeMultiplier: 1.3 } : { variant };
  return (
    <AppText {...text} {...size}>
      {children}
    </AppText>
  );
}
