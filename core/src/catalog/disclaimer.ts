export const MEDICAL_DISCLAIMER =
  'Evenstep records what you enter and gives no medical or dosing advice. Talk to your prescriber before you change, delay or stop a dose.';
