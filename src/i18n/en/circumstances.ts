export const circumstances = {
  deepHypothermia: {
    name: "Core temperature under 30 °C",
    clue: "Holds epinephrine and further shocks",
    treatment: [
      "Rewarm, by ECMO if possible.",
      "AHA suggests one shock, then no more shocks or epinephrine until 30 °C.",
      "ERC: up to 3 shocks, and epinephrine every 6–10 min at 30–35 °C.",
    ],
  },
  cardiacSurgery: {
    name: "Arrest after cardiac surgery",
    clue: "In the first 10 days. Holds epinephrine",
    treatment: [
      "Give three shocks in a row, or pace by the wires. Delay compressions by 1 min at most.",
      "Reopen the chest within 5 min.",
      "No epinephrine without expert direction.",
    ],
  },
  localAnestheticToxicity: {
    name: "Local anaesthetic toxicity",
    clue: "Needs lipid. Holds the usual epinephrine dose",
    treatment: [
      "20% lipid: {{firstDose.lipidArrest}}, then {{infusion.lipidArrest}}, to {{maximum.lipidArrest}} at most.",
      "Over 70 kg: {{dose.lipidFixedBolus}} of 20% lipid, then {{dose.lipidFixedInfusion}} over 15–20 min.",
      "Keep each epinephrine dose under {{dose.epinephrineToxicityLimit}}.",
      "No lidocaine, beta blocker or calcium blocker.",
    ],
  },
  pregnancy: {
    name: "Pregnancy",
    clue: "Uterus at or above the navel",
    treatment: [
      "Push the uterus to the left by hand.",
      "Without ROSC, deliver on the spot within 5 min.",
      "Shocks and drugs are as usual.",
    ],
  },
};
