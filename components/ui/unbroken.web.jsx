const NO_BREAK = { whiteSpace: 'nowrap' };

/** Only the spaces are marked, and they stay plain, so the page's text is found and copied as it was. */
export const unbroken = (words) =>
  words.split(/( )/).map((piece, index) =>
    piece === ' ' ? (
      <span key={index} style={NO_BREAK}>
        {piece}
      </span>
    ) : (
      piece
    ),
  );
