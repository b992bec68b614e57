/** What each difference between the typed text and a place counts against that place. The lowest sum comes first. */
export const COST = {
  // An organisation's own pin comes before the same door from a file or a map.
  ownAddress: -0.4,
  otherSpelling: 0.25,
  untypedParticle: 0.25,
  uncheckedPostcode: 0.5,
  namedPlace: 0.5,
  untypedWord: 1,
  uncheckedCountry: 1,
  furtherStrayWord: 1,
  wholeTown: 1,
  beingTyped: 1.5,
  unfinishedTown: 2.5,
  cutShort: 3,
  similarNumber: 3,
  nearTypedTown: 3,
  otherPostcode: 4,
  longerNumber: 4,
  // The right street with no such door comes before that door in a street or town that was not typed.
  noSuchDoor: 5,
  slip: 6,
  untypedName: 6,
  strayWords: 8,
  townOfUnknownStreet: 40,
  farFromTypedTown: 50,
};

/** Two matches whose costs differ by less fit the text equally well. */
export const CLEAR_LEAD = 0.9;
