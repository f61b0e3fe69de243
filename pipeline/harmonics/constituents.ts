function splitNames(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Largest first, as the encoder expects. */
export const CURRENT_CONSTITUENTS = splitNames(`
  M2 S2 K1 N2 O1 L2 P1 M4 MU2 K2
  NU2 M6 2MK3 2MK5 MK3 2N2 Q1 2MS6 2MO5 MSF LAMBDA2 T2 MN4 MS4 EP2 2SM2 SO3 SK3 2MN6 S1 MSN2 MM MF
  J1 OO1 M8 MP1 SO1 2MP3 MA2 MNK2 MQ3 3MK4 MSK5 NO1 THETA1 RHO1 R2 2PO1 SA
`);

export const LEVEL_CONSTITUENTS = splitNames(`
  M2 S2 K1 N2 O1 P1 L2 MU2 SA K2
  M4 Q1 NU2 SSA MN4 2N2 LAMBDA2 T2 EP2 MS4 M6 2MS6 2MK5 2MO5 J1 S1 MF MSF MM OO1 2SM2 RHO1 SIGMA1
  2Q1 MA2 R2 N4 MK3 2MK3 2MN6 MSN2 M8
`);

/** The open boundary carries the daily and faster tides; slower ones drive almost no flow. */
export const FORCING_CONSTITUENTS = splitNames(`
  M2 S2 K1 N2 O1 P1 L2 MU2 K2 M4 Q1 NU2 MN4 2N2 LAMBDA2 T2 EP2 MS4 M6 2MS6 2MK5 J1 OO1 2SM2 RHO1
`);

/** Pairwise at least 0.47°/h apart, which 32 days resolve. */
export const RESOLVED_CONSTITUENTS = splitNames(`
  MM MSF SIGMA1 Q1 O1 NO1 K1 J1 OO1 EP2 MU2 N2 M2 L2 S2 MSN2 2SM2 MQ3 2MK3 MK3 SK3
  MN4 M4 MS4 2MO5 2MK5 MSK5 2MN6 M6 2MS6 M8
`);

/**
 * Products of an even number of tides, which make flood and ebb differ. At the Rip they belong to
 * the local ebb jet, like the mean, and not to the flow that fills the bay.
 */
export const ASYMMETRY_CONSTITUENTS = splitNames(`
  SA MM MSF MF MP1 NO1 SO1 THETA1 MQ3 SO3 MK3 SK3 3MK4 MN4 M4 MS4 M8
`);
