import Text from './Text';

/** A centred heading over its explanation, if it has one. */
export default function CentredWords({ variant = 'section', title, detail }) {
  return (
    <>
      <Text variant={variant} center>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" center>
          {detail}
        </Text>
      ) : null}
    </>
  );
}
