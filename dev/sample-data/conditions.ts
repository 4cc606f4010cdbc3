/** An invented course of care. */
export interface Condition {
  diagnosis: string;
  ageRange: [minimum: number, maximum: number];
  clinicalSummary: string;
  managementPlan: string;
  firstVisitNote: string;
  /** In the order of the visits. */
  reviewNotes: string[];
  dischargeNote: string;
}

export const CONDITIONS: Condition[] = [
  {
    diagnosis: 'Type 2 diabetes',
    ageRange: [42, 78],
    clinicalSummary: 'HbA1c 8.6% at referral. No retinopathy or neuropathy. Normal renal function.',
    managementPlan:
      'Metformin, titrated to 1 g twice daily. HbA1c and renal panel every 3 months. Annual foot and eye checks.',
    firstVisitNote:
      'Thirst and tiredness for four months. HbA1c 8.6%. Started metformin 500 mg with meals and referred to the dietitian.',
    reviewNotes: [
      'Mild nausea in the first week, now settled. Dose increased to 1 g twice daily.',
      'Tolerating the higher dose. Walking most days. Feet examined, sensation intact.',
      'HbA1c 7.6%. Renal panel normal. Review with the fasting glucose diary.',
      'Fasting readings 6 to 7 mmol/L. Weight down 3 kg. No change to treatment.',
    ],
    dischargeNote: 'HbA1c 6.8% on metformin alone. Discharged to the GP for annual review.',
  },
  {
    diagnosis: 'Hypertension',
    ageRange: [38, 82],
    clinicalSummary:
      'Ambulatory daytime average 158/96 at referral. ECG and urine albumin normal. Non-smoker.',
    managementPlan:
      'Target below 135/85 at home. Home readings for a week before each visit. Reduce salt.',
    firstVisitNote: 'BP 164/98 in both arms. Fundi normal. Started amlodipine 5 mg.',
    reviewNotes: [
      'Home average 148/90. No ankle swelling. Added ramipril 2.5 mg, renal panel in two weeks.',
      'Potassium and creatinine unchanged. Home average 141/86. Ramipril increased to 5 mg.',
      'Home average 134/82. No cough or dizziness. Continue.',
    ],
    dischargeNote: 'Home average 128/78. Discharged to the GP on current treatment.',
  },
  {
    diagnosis: 'Heart failure',
    ageRange: [61, 89],
    clinicalSummary:
      'Ischaemic cardiomyopathy, ejection fraction 35%. NYHA class II. One admission with fluid overload.',
    managementPlan:
      'Titrate bisoprolol and ramipril as blood pressure allows. Daily weights. Renal panel after each change.',
    firstVisitNote:
      'First review since the admission. Breathless on stairs, mild ankle oedema. Started bisoprolol 1.25 mg.',
    reviewNotes: [
      'Weight steady. Chest clear. Pulse 78. Bisoprolol increased to 2.5 mg.',
      'Weight up 2 kg, sleeping on three pillows. Furosemide doubled for five days.',
      'Back to dry weight. Creatinine stable. Added dapagliflozin 10 mg.',
      'Walking to the shops without stopping. BP 112/68. Repeat echo requested.',
    ],
    dischargeNote:
      'Stable on the highest tolerated doses. Care transferred to the community heart failure team.',
  },
  {
    diagnosis: 'Hypothyroidism',
    ageRange: [26, 68],
    clinicalSummary:
      'Autoimmune thyroiditis with positive TPO antibodies. TSH 18 mU/L at diagnosis. No goitre.',
    managementPlan:
      'Levothyroxine before breakfast. Check TSH 6 to 8 weeks after each dose change.',
    firstVisitNote:
      'Fatigue, weight gain and cold intolerance. Started levothyroxine 50 micrograms.',
    reviewNotes: [
      'TSH 8.9. Some improvement in energy. Increased to 75 micrograms.',
      'TSH 5.2. Has been taking it with coffee; advised a 30-minute gap.',
      'TSH 3.1. Feels well. Same dose.',
    ],
    dischargeNote:
      'TSH 1.9 and no symptoms. Discharged, with yearly thyroid function tests at the GP.',
  },
  {
    diagnosis: 'Atrial fibrillation',
    ageRange: [65, 88],
    clinicalSummary:
      'Persistent, found at a routine check. Mild left atrial enlargement, normal ventricular function.',
    managementPlan:
      'Rate control with bisoprolol. Apixaban long term. Blood count and renal panel every 6 months.',
    firstVisitNote:
      'Palpitations on exertion. ECG: AF at 112. Discussed stroke risk. Started apixaban and bisoprolol 2.5 mg.',
    reviewNotes: [
      'Resting rate 96. No bleeding. Bisoprolol increased to 5 mg.',
      '24-hour ECG: mean rate 81, no pauses. Fewer palpitations.',
      'Haemoglobin and renal function stable. No missed doses.',
    ],
    dischargeNote: 'Rate controlled and no symptoms. Anticoagulation monitoring passed to the GP.',
  },
  {
    diagnosis: 'Iron deficiency',
    ageRange: [21, 49],
    clinicalSummary:
      'Haemoglobin 98 g/L and ferritin 6 at referral. Vegetarian, regular blood donor. Coeliac screen negative.',
    managementPlan:
      'Oral iron until 3 months after the haemoglobin is normal. Pause blood donation.',
    firstVisitNote:
      'Tired and breathless when running. Pale, examination otherwise normal. Started ferrous fumarate daily.',
    reviewNotes: [
      'Haemoglobin 112. Constipated, so changed to alternate days.',
      'Haemoglobin 126, ferritin 19. Energy much better. Continue.',
    ],
    dischargeNote: 'Haemoglobin 136, ferritin 58. Iron stopped. Discharged with dietary advice.',
  },
  {
    diagnosis: 'COPD',
    ageRange: [56, 84],
    clinicalSummary:
      'FEV1 54% of predicted. Ex-smoker, 35 pack-years. Two exacerbations in the year before referral.',
    managementPlan:
      'Dual bronchodilator inhaler. Pulmonary rehabilitation. Rescue pack at home. Yearly spirometry.',
    firstVisitNote:
      'Breathless after 200 m. Saturation 94% on air. Started a dual inhaler and taught the technique.',
    reviewNotes: [
      'Using less salbutamol. Technique good. Referred for pulmonary rehabilitation.',
      'One exacerbation, treated at home with the rescue pack. Back to baseline. Pack replaced.',
      'Finished rehabilitation and walks 600 m. Vaccinations up to date.',
    ],
    dischargeNote:
      'Stable, with a self-management plan. Discharged to the community respiratory team.',
  },
  {
    diagnosis: 'Asthma',
    ageRange: [18, 55],
    clinicalSummary:
      'Since childhood, worse with pollen and exercise. Best peak flow 460 L/min. No admissions.',
    managementPlan:
      'Budesonide and formoterol for maintenance and relief. Written action plan. Step down after 3 stable months.',
    firstVisitNote:
      'Waking three nights a week with wheeze. Peak flow 350. Changed to a combination inhaler.',
    reviewNotes: [
      'No night waking. Peak flow 420. Inhaler technique corrected.',
      'Brief flare with a cold, no steroids needed. Added a nasal spray for rhinitis.',
      'Control test 23 of 25. Swimming twice a week.',
    ],
    dischargeNote: 'Well controlled on the lowest step. Discharged to the practice nurse.',
  },
  {
    diagnosis: 'Rheumatoid arthritis',
    ageRange: [34, 72],
    clinicalSummary:
      'Anti-CCP positive, affecting both hands and wrists. No erosions on the baseline films.',
    managementPlan:
      'Weekly methotrexate with folic acid. Blood count and liver tests before each visit. Aim for remission.',
    firstVisitNote:
      'Two hours of morning stiffness, eight swollen joints. Started methotrexate 15 mg weekly with a short steroid course.',
    reviewNotes: [
      'Four swollen joints. Monitoring bloods normal. Increased to 20 mg weekly.',
      'Nausea the day after each dose. Changed to injections.',
      'Stiffness under 20 minutes. DAS28 2.9. Hand therapy is helping.',
    ],
    dischargeNote: 'In remission. Moved to shared care, with the helpline number for flares.',
  },
  {
    diagnosis: 'Migraine',
    ageRange: [19, 52],
    clinicalSummary:
      'Without aura, ten headache days a month at referral. Neurological examination normal.',
    managementPlan:
      'Propranolol for prevention. Sumatriptan on at most two days a week. Keep a headache diary.',
    firstVisitNote:
      'One-sided throbbing headaches with nausea, missing work most weeks. Started propranolol 40 mg twice daily.',
    reviewNotes: [
      'Seven headache days last month. Short sleep is the main trigger. Dose increased.',
      'Four headache days, and sumatriptan works within an hour. No time off work.',
    ],
    dischargeNote:
      'One or two mild attacks a month. Discharged; the GP will taper propranolol in six months.',
  },
  {
    diagnosis: 'Chronic kidney disease',
    ageRange: [55, 86],
    clinicalSummary:
      'Stage 3b with moderate albuminuria and long-standing hypertension. No obstruction on ultrasound.',
    managementPlan:
      'Losartan at the highest tolerated dose. Avoid NSAIDs. Renal panel and urine albumin before each visit.',
    firstVisitNote:
      'eGFR 41, down from 48 over two years. BP 146/84. Stopped naproxen and started losartan 50 mg.',
    reviewNotes: [
      'eGFR 40, potassium 4.7. Losartan increased to 100 mg. Sick-day rules explained.',
      'Albuminuria halved. BP 128/76. Bone profile normal.',
      'eGFR 41. No oedema. Continue.',
    ],
    dischargeNote: 'Kidney function stable. Discharged, with thresholds for referring back.',
  },
  {
    diagnosis: 'Gout',
    ageRange: [44, 79],
    clinicalSummary:
      'Four attacks in a year, in the big toe and ankle. Urate 540 µmol/L at referral. No tophi.',
    managementPlan:
      'Increase allopurinol until urate is below 360 µmol/L. Colchicine cover during titration.',
    firstVisitNote:
      'Latest attack has settled. Started allopurinol 100 mg with colchicine. Discussed alcohol and diet.',
    reviewNotes: [
      'Urate 455. No rash. Allopurinol increased to 200 mg.',
      'One mild flare. Urate 392. Increased to 300 mg.',
    ],
    dischargeNote:
      'Urate 318 and no further attacks. Colchicine stopped. Discharged on allopurinol.',
  },
  {
    diagnosis: 'Pulmonary embolism',
    ageRange: [36, 74],
    clinicalSummary:
      'Segmental, two weeks after knee surgery. No right heart strain. No previous thrombosis.',
    managementPlan:
      'Rivaroxaban for at least 3 months, then review. Echo if breathlessness persists.',
    firstVisitNote:
      'Chest pain has resolved. Still breathless on hills. Saturation 97%. Taking rivaroxaban with food.',
    reviewNotes: [
      'Exercise tolerance improving. Minor gum bleeding only. Blood count normal.',
      'Back at usual activities. Echo normal. Discussed when to stop treatment.',
    ],
    dischargeNote:
      'Fully recovered. Anticoagulation stopped. Advised on prophylaxis for future surgery.',
  },
];

/** Sentences that fit any visit. Benchmark notes are lengthened with those of one language. */
export const GENERAL_SENTENCES: string[][] = [
  [
    'Medication list checked against the pharmacy record, with no discrepancies.',
    'Sleeping well, appetite normal, and managing work and household tasks without help.',
    'Heart sounds normal, chest clear, abdomen soft and not tender.',
    'Went through the results together and answered questions from the family.',
    'Knows which symptoms need urgent attention and how to contact the clinic.',
    'Letter sent to the GP, with a copy to the patient.',
  ],
  [
    'État général conservé, pas de fièvre ni de perte de poids depuis la dernière consultation.',
    'Le traitement est bien toléré et pris régulièrement.',
    'Bilan biologique à renouveler une semaine avant le prochain rendez-vous.',
  ],
  [
    'الحالة العامة مستقرة ولا توجد أعراض جديدة منذ الزيارة السابقة.',
    'تمت مراجعة نتائج التحاليل وشرح خطة العلاج.',
    'يستمر العلاج بالجرعة نفسها حتى الموعد القادم.',
  ],
  [
    'Загальний стан задовільний, нових скарг немає.',
    'Результати аналізів обговорено, лікування переносить добре.',
    'Повторити аналіз крові перед наступним візитом.',
  ],
  [
    '一般情况良好，自上次就诊以来无新发症状。',
    '已复核化验结果并说明治疗方案，继续目前剂量。',
    '下次复诊前一周复查血常规及肝肾功能。',
  ],
];
