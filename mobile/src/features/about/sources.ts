export interface Source {
  title: string;
  explanation: string;
  citation: string;
  url: string;
}

export const SOURCES: Source[] = [
  {
    title: 'Protein target',
    explanation:
      '1.4 g a day per kg of goal weight, rounded to 5 g and kept between 60 and 250 g. Ask your doctor first if you have kidney disease.',
    citation: 'Leidy et al., Am J Clin Nutr, 2015',
    url: 'https://pubmed.ncbi.nlm.nih.gov/25926512/',
  },
  {
    title: 'Calorie target',
    explanation:
      'Starts from your resting energy use by the Mifflin–St Jeor equation. Evenstep multiplies it by 1.3 for beginners or 1.45 for others and subtracts 500 kcal, never going below 1,200 kcal.',
    citation: 'Mifflin et al., Am J Clin Nutr, 1990',
    url: 'https://pubmed.ncbi.nlm.nih.gov/2305711/',
  },
  {
    title: 'BMI',
    explanation:
      'Your weight in kg divided by the square of your height in meters. It is a screening measure, not a diagnosis.',
    citation: 'CDC: About Body Mass Index',
    url: 'https://www.cdc.gov/bmi/about/index.html',
  },
  {
    title: 'Injection sites',
    explanation:
      'Evenstep suggests the site you used least recently. Follow the instructions that came with your medication.',
    citation: 'MedlinePlus: Semaglutide Injection',
    url: 'https://medlineplus.gov/druginfo/meds/a618008.html',
  },
  {
    title: 'Estimated medication level',
    explanation:
      'A model of your logged doses, using the half-life and time to peak in your medication’s label. It is not a measurement.',
    citation: 'DailyMed: medication labels',
    url: 'https://dailymed.nlm.nih.gov/dailymed/',
  },
  {
    title: 'Workout weights',
    explanation:
      'The weight rises a little once every set reaches the top of its rep range. Evenstep lowers it by 10% after two workouts in a row that fall short.',
    citation: 'ACSM position stand, 2009',
    url: 'https://pubmed.ncbi.nlm.nih.gov/19204579/',
  },
  {
    title: 'Barcode nutrition',
    explanation:
      'Branded food data from the U.S. Department of Agriculture, Agricultural Research Service. The package in your hand may be newer.',
    citation: 'USDA FoodData Central',
    url: 'https://fdc.nal.usda.gov/',
  },
];
