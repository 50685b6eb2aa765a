import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleCard } from '@/components/help/article-card';
import { VideoSlot } from '@/components/help/video-slot';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { HELP_TOPICS, type HelpTopic } from '@/domain/help';
import { useHelpArticles } from '@/hooks/use-help';

function TopicPage({ topic }: { topic: HelpTopic }): ReactNode {
  const { t } = useTranslation();
  const articles = useHelpArticles(topic);

  return (
    <Screen title={t(`help.topics.${topic}.title`)}>
      <Section title={topic === 'guides' ? t('help.steps') : t('help.questions')}>
        {articles.map((article) => (
          <ArticleCard key={article.slug} article={article} />
        ))}
      </Section>
      <VideoSlot />
    </Screen>
  );
}

export default function HelpTopicScreen(): ReactNode {
  const params = useLocalSearchParams();
  const topic = HELP_TOPICS.find((known) => known === params.topic);
  return topic ? <TopicPage topic={topic} /> : <Redirect href="/help" />;
}
